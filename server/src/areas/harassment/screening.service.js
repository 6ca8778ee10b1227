import { listWithheldMembers } from '@mohar/core/harassment/screening.js';
import { buildJoin, selectFrom } from '#platform/database/queries.js';
import { listSeatsInTerm } from './seats.service.js';

function findSupervisors(context, employeeId = null) {
    return selectFrom(context, 'employees')
        .join(...buildJoin('departments', 'employees.departmentId'))
        .where('employees.id', employeeId)
        .first('managerId', 'headUserId');
}

/** Applies listWithheldMembers to today's roster. The actor has read the case, so is not listed. */
export async function listWithheldUserIds(context, complaint) {
    const seats = await listSeatsInTerm(context);
    const employeeIds = seats.flatMap((seat) => seat.ownEmployeeIds);
    const employees = await selectFrom(context, 'employees').whereIn('id', employeeIds);
    const supervisors = await findSupervisors(context, complaint.complainantEmployeeId);
    const members = seats.map(({ userId, name, roleInCommittee, ownEmployeeIds }) => {
        const records = employees.filter(({ id }) => ownEmployeeIds.includes(id));
        return {
            userId,
            roleInCommittee,
            names: [name, ...records.map((record) => record.name)],
            codes: records.map((record) => record.code),
            designations: records.map((record) => record.designation),
            isComplainantSupervisor:
                userId === supervisors?.headUserId ||
                ownEmployeeIds.includes(supervisors?.managerId),
        };
    });
    return listWithheldMembers(members, complaint)
        .map((member) => member.userId)
        .filter((userId) => userId !== context.actor.id);
}
