import { expect, test } from 'vitest';
import { scoreGoals, summarizeFeedback } from './performance.js';

function createGoal(weight, ...progressPcts) {
    return { weight, keyResults: progressPcts.map((progressPct) => ({ progressPct })) };
}

function createAnswer(relation, rating, comment) {
    return {
        relation,
        comment,
        isRevealed: true,
        ratings: { quality: rating, ownership: rating, teamwork: rating, communication: rating },
    };
}

test('the score is each goal’s mean progress times its weight', () => {
    const { score } = scoreGoals([createGoal(50, 85, 75), createGoal(30, 70), createGoal(20, 45)]);
    expect(score).toBe(40 + 21 + 9);
});

test('hidden answers do not move the overall average', () => {
    const answers = [createAnswer('self', 5), { ...createAnswer('peer', 1), isRevealed: false }];
    expect(summarizeFeedback(answers, answers).average).toBe(5);
});

test('comments are not in their order of arrival', () => {
    const answers = ['Warm', 'Abrupt', 'Kind'].map((comment) => createAnswer('peer', 3, comment));
    expect(summarizeFeedback(answers, answers).groups[0].result.comments).toEqual([
        'Abrupt',
        'Kind',
        'Warm',
    ]);
});
