// contract/vectors/scores.json keeps these scores equal to the server's.

const sumWeights = questions =>
    questions.reduce((sum, question) => sum + question.weight, 0);

// Integer arithmetic rounds half up exactly.
const calculatePct = (passedWeight, applicableWeight) =>
    applicableWeight === 0
        ? 100
        : Math.floor(
              (2000 * passedWeight + applicableWeight) / (2 * applicableWeight),
          ) / 10;

/** Returns the score fields of an audit. An unanswered question counts as not applicable. */
export const calculateScores = (categories, answers) => {
    const values = new Map(
        answers.map(answer => [answer.questionId, answer.value]),
    );
    const scoreQuestions = questions => {
        const filterByValue = value =>
            questions.filter(({ id }) => values.get(id) === value);
        const failedQuestions = filterByValue("no");
        const passedWeight = sumWeights(filterByValue("yes"));
        const applicableWeight = passedWeight + sumWeights(failedQuestions);
        return {
            pct: calculatePct(passedWeight, applicableWeight),
            hasApplicableAnswers: applicableWeight > 0,
            failedQuestions,
        };
    };

    const total = scoreQuestions(
        categories.flatMap(({ questions }) => questions),
    );
    const countFails = severity =>
        total.failedQuestions.filter(question => question.severity === severity)
            .length;
    return {
        scorePct: total.pct,
        hasApplicableAnswers: total.hasApplicableAnswers,
        majorFails: countFails("major"),
        minorFails: countFails("minor"),
        categoryScores: categories.map(({ id, questions }) => {
            const { pct, hasApplicableAnswers } = scoreQuestions(questions);
            return { categoryId: id, pct, hasApplicableAnswers };
        }),
        failedQuestionIds: total.failedQuestions.map(({ id }) => id),
    };
};
