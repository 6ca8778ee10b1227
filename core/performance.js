import { sumBy } from './collections.js';

/** In the order in which a cycle passes through them. */
export const CYCLE_STATUSES = ['planned', 'goalSetting', 'review', 'closed'];
export const TOTAL_WEIGHT = 100;
export const MIN_ANONYMOUS_GROUP_SIZE = 3;

export const RATING_LABELS = {
    1: 'Well below expectations',
    2: 'Below expectations',
    3: 'Meets expectations',
    4: 'Exceeds expectations',
    5: 'Outstanding',
};
export const RATINGS = Object.keys(RATING_LABELS).map(Number);

export const RELATIONS = ['self', 'manager', 'peer', 'report'];

export const COMPETENCY_LABELS = {
    quality: 'Quality of work',
    ownership: 'Ownership',
    teamwork: 'Teamwork',
    communication: 'Communication',
};

const STATUSES_BY_ACTIVITY = {
    goals: ['planned', 'goalSetting', 'review'],
    progress: ['goalSetting', 'review'],
    feedback: ['goalSetting', 'review'],
    appraisal: ['review'],
};

/** `activity` is 'goals', 'progress', 'feedback' or 'appraisal'. */
export function isActivityOpen(cycle, activity) {
    return STATUSES_BY_ACTIVITY[activity].includes(cycle.status);
}

export function hasReviewStarted(cycle) {
    return cycle.status === 'review' || cycle.status === 'closed';
}

export function getNextStatus(cycle) {
    return CYCLE_STATUSES[CYCLE_STATUSES.indexOf(cycle.status) + 1];
}

export function isAnonymousRelation(relation) {
    return relation === 'peer' || relation === 'report';
}

/** Derives the relation from the two employees' reporting lines. */
export function getRelation(subject, reviewer) {
    if (reviewer.id === subject.id) {
        return 'self';
    }
    if (reviewer.id === subject.managerId) {
        return 'manager';
    }
    return reviewer.managerId === subject.id ? 'report' : 'peer';
}

function getMean(values) {
    return sumBy(values, (value) => value) / values.length;
}

function roundToTenth(value) {
    return Math.round(value * 10) / 10;
}

/** A goal's progress is the mean of its key results, and its points are that share of its weight. */
export function scoreGoal(goal) {
    const progressPct = Math.round(getMean(goal.keyResults.map((result) => result.progressPct)));
    return { ...goal, progressPct, points: Math.round((progressPct * goal.weight) / 10) / 10 };
}

/** The score is the sum of the rounded points, so the arithmetic on screen adds up. */
export function scoreGoals(goals) {
    const scoredGoals = goals.map(scoreGoal);
    return {
        goals: scoredGoals,
        score: roundToTenth(sumBy(scoredGoals, (goal) => goal.points)),
        totalWeight: sumBy(goals, (goal) => goal.weight),
    };
}

function averageAnswers(answers) {
    const ratings = Object.keys(COMPETENCY_LABELS).map((competency) => [
        competency,
        roundToTenth(getMean(answers.map((answer) => answer.ratings[competency]))),
    ]);
    return {
        average: roundToTenth(getMean(answers.flatMap((answer) => Object.values(answer.ratings)))),
        ratings: Object.fromEntries(ratings),
        // Sorted by text, because the order of arrival could identify an author.
        comments: answers
            .map((answer) => answer.comment)
            .filter(Boolean)
            .sort(),
    };
}

/**
 * Whether a group of summarizeFeedback has enough hidden answers to show. Anonymous answers are
 * revealed only in sets, because comparing a group before and after would isolate a single one.
 */
export function canRevealAnswers({ relation, hiddenCount }) {
    return hiddenCount >= (isAnonymousRelation(relation) ? MIN_ANONYMOUS_GROUP_SIZE : 1);
}

/** Groups 360° answers by relation. Only the revealed ones enter a `result` or the overall `average`. */
export function summarizeFeedback(requests, answers) {
    const groups = RELATIONS.map((relation) => {
        const groupAnswers = answers.filter((answer) => answer.relation === relation);
        const revealedAnswers = groupAnswers.filter((answer) => answer.isRevealed);
        return {
            relation,
            requestedCount: requests.filter((request) => request.relation === relation).length,
            answeredCount: groupAnswers.length,
            hiddenCount: groupAnswers.length - revealedAnswers.length,
            result: revealedAnswers.length > 0 ? averageAnswers(revealedAnswers) : null,
        };
    }).filter((group) => group.requestedCount > 0);
    const averages = groups.flatMap((group) => group.result?.average ?? []);
    return {
        groups,
        requestedCount: requests.length,
        answeredCount: answers.length,
        average: averages.length > 0 ? roundToTenth(getMean(averages)) : null,
    };
}
