"""Sends the review outbox items."""

REASON = "The photo is blurred."


def build_decisions(audit, *qc_states):
    """Return one decision for each of `qc_states`, for the audit's first answers."""
    return [
        {
            "questionId": answer["questionId"],
            "qcState": qc_state,
            "qcReason": REASON if qc_state == "rejected" else None,
        }
        for answer, qc_state in zip(audit.answers, qc_states, strict=False)
    ]


def start_review(client, audit_id):
    return client.send_item("reviewStart", "update", {"submissionNumber": 1}, entity_id=audit_id)


def finish_review(client, audit_id, decisions, submission_number=1, **options):
    payload = {"submissionNumber": submission_number, "decisions": decisions}
    return client.send_item("reviewFinish", "update", payload, entity_id=audit_id, **options)
