import { createRoot } from "react-dom/client";

/**
 * Shows `Content` above the app, as the operating system shows its own screens. Resolves the value
 * that `Content` passes to `onClose`, or `undefined` after Escape.
 */
export const showSystemDialog = async (title, Content, props) => {
    const container = document.body.appendChild(document.createElement("div"));
    const root = createRoot(container);
    const result = await new Promise(resolve =>
        root.render(
            <dialog
                className="system-dialog"
                aria-label={title}
                ref={dialog => dialog?.showModal()}
                onClose={() => resolve()}
            >
                <h2 className="title">{title}</h2>
                <Content {...props} onClose={resolve} />
            </dialog>,
        ),
    );
    root.unmount();
    container.remove();
    return result;
};
