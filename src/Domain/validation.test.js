import vectors from "../../contract/vectors/text.json";
import { validateEmail } from "./validation";

it.each(vectors.emails)(
    "validates $email as the server does",
    ({ email, isValid }) => {
        expect(validateEmail(email) === undefined).toBe(isValid);
    },
);

it("refuses an e-mail address of over 254 characters", () => {
    expect(validateEmail(`${"a".repeat(243)}@example.com`)).toMatch(
        "Enter an e-mail address",
    );
});
