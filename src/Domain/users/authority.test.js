import { accounts, cases } from "../../../contract/vectors/userAuthority.json";
import { findAccountErrorCode } from "./authority";

it.each(cases)(
    "$name",
    ({ editor, account, changes, otherAdminCount, expectedErrorCode }) => {
        const errorCode = findAccountErrorCode({
            editor: accounts[editor],
            before: changes && accounts[account],
            after: { ...accounts[account], ...changes },
            otherAdminCount,
        });

        expect(errorCode).toBe(expectedErrorCode);
    },
);
