import { formatCount } from '@mohar/core/format.js';
import { LinkRow } from '../../components/common/index.js';
import { RowCard } from '../../components/ui/index.js';
import { IncidentFormScreen } from './IncidentFormScreen.js';
import { IncidentScreen } from './IncidentScreen.js';
import { IncidentsScreen } from './IncidentsScreen.js';
import { OwnActionsScreen } from './OwnActionsScreen.js';
import { RcaFormScreen } from './RcaFormScreen.js';

const INCIDENTS_LINK = { icon: 'exclamation-triangle', tone: 'waiting', screen: 'Incidents' };

function getOverdueLink({ incidents }) {
    if (!incidents?.overdueActionCount) {
        return null;
    }
    return {
        icon: 'tasks',
        tone: 'bad',
        title: 'Overdue actions',
        subtitle: 'Corrective actions that you own',
        count: incidents.overdueActionCount,
        screen: 'OwnActions',
    };
}

function OverdueActionsCard({ home }) {
    const link = getOverdueLink(home);
    return link ? (
        <RowCard>
            <LinkRow link={link} />
        </RowCard>
    ) : null;
}

function getHomeLinks({ home: { incidents } }) {
    if (!incidents) {
        return [];
    }
    return [
        {
            ...INCIDENTS_LINK,
            section: 'today',
            title: 'Open incidents',
            count: incidents.openCount,
        },
        {
            ...INCIDENTS_LINK,
            section: 'governance',
            title: 'Incidents',
            subtitle: 'What happened, and its root cause',
        },
        incidents.actionCount > 0 && {
            section: 'governance',
            icon: 'tasks',
            tone: 'teal',
            title: 'Your corrective actions',
            subtitle: `${formatCount(incidents.actionCount, 'action')} to do`,
            screen: 'OwnActions',
        },
    ];
}

export const incidentsArea = {
    screens: {
        Incidents: IncidentsScreen,
        Incident: IncidentScreen,
        IncidentForm: IncidentFormScreen,
        RcaForm: RcaFormScreen,
        OwnActions: OwnActionsScreen,
    },
    HomeAlert: OverdueActionsCard,
    getHomeLinks,
    getWaitingLinks: ({ home }) => [getOverdueLink(home)],
};
