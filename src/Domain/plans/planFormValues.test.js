import {
    buildSelectionChange,
    createSelectionFormValues,
} from "./planFormValues";

const visits = [{ date: "2027-01-08" }, { date: "2027-01-10" }];

it.each([
    { action: "reassign", assigneeId: "auditor" },
    { action: "copy", date: "2027-01-15" },
    { action: "copy", dayOffset: 7 },
])("converts the selection change %j to form values and back", change => {
    const values = createSelectionFormValues(visits, change);

    expect(buildSelectionChange(visits, values)).toEqual(change);
});
