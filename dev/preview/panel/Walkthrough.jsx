const STEPS = [
    ["Auditor", "Check in, answer, raise a ticket on a No, submit."],
    ["Reviewer", "In Review, reject one answer, approve the rest, finish."],
    ["Auditor", "Open it under Needs your attention, fix, resubmit."],
    ["Reviewer", "Approve the fixed answer, finish."],
    ["Resolver", "Take the ticket, start work, resolve it."],
];

const Walkthrough = () => (
    <section>
        <h2>Follow one audit</h2>
        <ol className="hint">
            {STEPS.map(([role, instruction]) => (
                <li key={instruction}>
                    <strong>{role}:</strong> {instruction}
                </li>
            ))}
        </ol>
    </section>
);

export default Walkthrough;
