import { Profiler } from "react";

export const renderedIds = new Set();

/** Returns a component that adds `getId(props)` to `renderedIds` whenever `Component` renders. */
export const wrapInProfiler = (Component, getId) => props => (
    <Profiler id={getId(props)} onRender={id => renderedIds.add(id)}>
        <Component {...props} />
    </Profiler>
);
