import { AnnualReportScreen } from './AnnualReportScreen.js';
import { CaseFormScreen } from './CaseFormScreen.js';
import { CaseMembersScreen } from './CaseMembersScreen.js';
import { CaseScreen } from './CaseScreen.js';
import { CasesScreen } from './CasesScreen.js';
import { CaseStepScreen } from './CaseStepScreen.js';
import { CommitteeMemberFormScreen } from './CommitteeMemberFormScreen.js';
import { CommitteeScreen } from './CommitteeScreen.js';
import { CommitteeWorkCard } from './CommitteeWorkCard.js';
import { HearingScreen } from './HearingScreen.js';

const COMMITTEE_LINK = { icon: 'user-shield', tone: 'brand', screen: 'Committee' };

export const harassmentArea = {
    screens: {
        Committee: CommitteeScreen,
        CommitteeMemberForm: CommitteeMemberFormScreen,
        CommitteeReport: AnnualReportScreen,
        HarassmentCases: CasesScreen,
        HarassmentCase: CaseScreen,
        HarassmentCaseForm: CaseFormScreen,
        HarassmentCaseStep: CaseStepScreen,
        HarassmentCaseMembers: CaseMembersScreen,
        Hearing: HearingScreen,
    },
    HomeCard: CommitteeWorkCard,
    getHomeLinks: ({ home, user }) => [
        user.isCommitteeMember && {
            section: 'governance',
            icon: 'lock',
            tone: 'neutral',
            title: 'Harassment cases',
            subtitle: 'Committee members only',
            screen: 'HarassmentCases',
        },
        {
            ...COMMITTEE_LINK,
            section: 'governance',
            title: 'Internal committee',
            isCompact: true,
            subtitle: 'Who hears harassment complaints',
            count: home.committee?.waitingCount,
        },
    ],
    getWaitingLinks: ({ home }) => [
        home.committee?.waitingCount > 0 && {
            ...COMMITTEE_LINK,
            title: 'Committee changes',
            subtitle: 'Waiting for you to confirm',
            count: home.committee.waitingCount,
        },
    ],
};
