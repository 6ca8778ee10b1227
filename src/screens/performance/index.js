import { STAFF_ROLES } from '@mohar/core/roles.js';
import { AppraisalFormScreen } from './AppraisalFormScreen.js';
import { CycleScreen } from './CycleScreen.js';
import { CyclesScreen } from './CyclesScreen.js';
import { FeedbackRequestScreen } from './FeedbackRequestScreen.js';
import { GoalFormScreen } from './GoalFormScreen.js';
import { CYCLE_BADGES } from './labels.js';
import { ReviewScreen, ReviewTab } from './ReviewScreen.js';

export const performanceArea = {
    screens: {
        PerformanceCycles: CyclesScreen,
        PerformanceCycle: CycleScreen,
        PerformanceReview: ReviewScreen,
        GoalForm: GoalFormScreen,
        FeedbackRequestForm: FeedbackRequestScreen,
        AppraisalForm: AppraisalFormScreen,
    },
    getHomeLinks: ({ home: { performance } }) => [
        performance && {
            section: 'people',
            isCompact: true,
            icon: 'bullseye',
            tone: 'leave',
            title: 'Performance',
            subtitle: performance.cycle
                ? `${performance.cycle.name} · ${CYCLE_BADGES[performance.cycle.status].label.toLowerCase()}`
                : 'Goals, 360° feedback and appraisals',
            count: performance.appraisalsToWriteCount,
            screen: 'PerformanceCycles',
        },
    ],
    getWaitingLinks: ({ home: { performance } }) => [
        performance?.appraisalsToWriteCount > 0 && {
            icon: 'star',
            tone: 'leave',
            title: 'Appraisals to write',
            subtitle: performance.cycle.name,
            count: performance.appraisalsToWriteCount,
            screen: 'PerformanceCycle',
            params: { id: performance.cycle.id, owes: 'appraisal' },
        },
    ],
    employeeTabs: [
        {
            value: 'performance',
            label: 'Performance',
            tile: { icon: 'bullseye', tone: 'leave' },
            roles: STAFF_ROLES,
            Component: ReviewTab,
        },
    ],
};
