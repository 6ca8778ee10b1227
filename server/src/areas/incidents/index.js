import { countOwnActions } from './actions.service.js';
import { countUnresolvedIncidents } from './incidents.queries.js';
import { incidentRoutes } from './incidents.routes.js';
import { authorizePhotoRead } from './incidents.service.js';

async function getHomeSummary(context) {
    const [openCount, actionCounts] = await Promise.all([
        countUnresolvedIncidents(context),
        countOwnActions(context),
    ]);
    return { incidents: { openCount, ...actionCounts } };
}

export const incidentsArea = {
    routes: incidentRoutes,
    getHomeSummary,
    fileReaders: { incident: authorizePhotoRead },
    constraintErrors: {
        incidents_department_exists: { departmentId: 'Choose a department from the list' },
        rcas_incident_unique: { incidentId: 'This incident already has a root-cause analysis' },
    },
};
