import { indexBy } from '@mohar/core/collections.js';

const MAX_LISTED_PROBLEMS = 100;

/** Returns one problem for each person of `lines` for whom `findProblem(line)` gives one. */
export function listLineProblems(lines, findProblem) {
    return [...indexBy(lines, (line) => line.employeeId).values()].flatMap((line) => {
        const problem = findProblem(line);
        const { employeeId, employeeName: name, employeeCode: code } = line;
        return problem ? [{ employeeId, name, code, ...problem }] : [];
    });
}

/** Counts `problems` and lists the first of them, blockers first. */
export function summarizeProblems(problems) {
    const blockers = problems.filter(({ isBlocking }) => isBlocking);
    const warnings = problems.filter(({ isBlocking }) => !isBlocking);
    return {
        problemCount: problems.length,
        blockerCount: blockers.length,
        problems: [...blockers, ...warnings].slice(0, MAX_LISTED_PROBLEMS),
    };
}
