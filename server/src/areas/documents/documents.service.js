import { getExpiryStatus } from '@mohar/core/documents.js';
import { STAFF_ROLES } from '@mohar/core/roles.js';
import {
    getAccessibleEmployee,
    getReferencedEmployee,
} from '#areas/employees/directory.service.js';
import { attachFile, deleteFile, loadFileBytes } from '#areas/files/files.service.js';
import {
    countRows,
    fetchPage,
    selectFrom,
    whereContainsEveryTerm,
} from '#platform/database/queries.js';
import {
    createId,
    deleteRecord,
    getRecord,
    insertRecord,
    lockRecord,
    lockRecordAtVersion,
    updateRecord,
} from '#platform/database/records.js';
import { FieldError, ForbiddenError } from '#platform/errors.js';
import { selectReadableDocuments, whereNeedsRenewal } from './documents.queries.js';

const DOCUMENT = { table: 'documents', name: 'document' };

function getSortOrder(context, sort) {
    // Ids are time-ordered UUIDs.
    const sortOrders = {
        newest: [['documents.id'], 'desc'],
        oldest: [['documents.id'], 'asc'],
        title: [[context.db.raw('lower(documents.title)'), 'documents.id'], 'asc'],
        expiry: [['documents.expiresOn', 'documents.id'], 'asc'],
    };
    return sortOrders[sort];
}

function describeDocument({ title, employeeName }) {
    return `${employeeName ? `${employeeName}’s` : 'the company'} document “${title}”`;
}

function selectDocuments(context) {
    return selectReadableDocuments(context).select('documents.*', 'employees.name as employeeName');
}

function presentDocument(context, document) {
    return {
        ...document,
        ownerType: document.employeeId ? 'employee' : 'company',
        ownerId: document.employeeId ?? context.companyId,
        expiryStatus: getExpiryStatus(document.expiresOn, context.today),
    };
}

/** Returns the folder that a list's filters name, or null if they span several folders. */
async function findFolder(context, { ownerType, ownerId }) {
    if (ownerType === 'company' || ownerId === context.companyId) {
        return { employeeId: null, ownerName: context.company.name };
    }
    if (!ownerId) {
        return null;
    }
    const employee = await getAccessibleEmployee(context, ownerId);
    return { employeeId: employee.id, ownerName: employee.name };
}

/** A list of one folder also has its `ownerName` and `totalCount`. Renewals sort by expiry. */
export async function listDocuments(context, { q, needsRenewal, sort, limit, cursor, ...owner }) {
    const folder = await findFolder(context, owner);
    const query = selectDocuments(context).modify(whereContainsEveryTerm, ['documents.title'], q);
    if (folder) {
        query.where('documents.employeeId', folder.employeeId);
    } else if (owner.ownerType === 'employee') {
        query.whereNotNull('documents.employeeId');
    }
    if (needsRenewal !== undefined) {
        query.modify(whereNeedsRenewal, context, needsRenewal);
    }
    const totalCount = folder ? await countRows(query) : undefined;
    const sortOrder = getSortOrder(context, needsRenewal ? 'expiry' : sort);
    const { items, nextCursor } = await fetchPage(query, { limit, cursor }, ...sortOrder);
    return {
        items: items.map((document) => presentDocument(context, document)),
        nextCursor,
        ownerName: folder?.ownerName,
        totalCount,
    };
}

export async function getDocument(context, id) {
    const document = await selectDocuments(context).where('documents.id', id).first();
    if (!document || !STAFF_ROLES.includes(context.actor.role)) {
        // Throws a 404 if the document does not exist at all.
        await getRecord(context, DOCUMENT, id);
        throw new ForbiddenError();
    }
    return presentDocument(context, document);
}

export async function authorizeDocumentFile(context, id) {
    const document = await getDocument(context, id);
    return { summary: `viewed ${describeDocument(document)}`, employeeId: document.employeeId };
}

async function publishDocument(context, { id: documentId, fileKey }) {
    const content = await loadFileBytes(context, fileKey);
    await context
        .db('publishedDocuments')
        .insert({ companyId: context.companyId, documentId, content });
}

async function findOwningEmployee(context, { ownerType, ownerId }) {
    if (ownerType === 'employee') {
        return getReferencedEmployee(context, ownerId, 'ownerId');
    }
    if (ownerId && ownerId !== context.companyId) {
        throw new FieldError({ ownerId: 'A company document’s owner must be your company' });
    }
    return null;
}

export async function createDocument(context, { ownerType, ownerId, ...values }) {
    const employee = await findOwningEmployee(context, { ownerType, ownerId });
    const id = createId();
    const { mime, sizeBytes } = await attachFile(context, values.fileKey, {
        recordType: DOCUMENT.name,
        recordId: id,
    });
    const summary = `added ${describeDocument({ ...values, employeeName: employee?.name })}`;
    const document = await insertRecord(
        context,
        DOCUMENT,
        { ...values, id, employeeId: employee?.id, mime, sizeBytes },
        { summary },
    );
    if (document.isEmployeeFacing) {
        await publishDocument(context, document);
    }
    return getDocument(context, id);
}

export async function editDocument(context, { id, version, ...changes }) {
    const before = await lockRecordAtVersion(context, DOCUMENT, { id, version });
    const summary = `changed ${describeDocument(await getDocument(context, id))}`;
    const after = await updateRecord(context, DOCUMENT, before, changes, { summary });
    if (!after.isEmployeeFacing) {
        await selectFrom(context, 'publishedDocuments').where({ documentId: id }).delete();
    } else if (!before.isEmployeeFacing) {
        await publishDocument(context, after);
    }
    return getDocument(context, id);
}

export async function deleteDocument(context, id) {
    const document = await lockRecord(context, DOCUMENT, id);
    const summary = `deleted ${describeDocument(await getDocument(context, id))}`;
    await deleteRecord(context, DOCUMENT, document, { summary });
    await deleteFile(context, document.fileKey);
}

/** Records no entry for each document, because its title would put personal data back in the log. */
export async function eraseEmployeeDocuments(context, { employeeId }) {
    const documents = await selectFrom(context, 'documents')
        .where({ employeeId })
        .delete()
        .returning('fileKey');
    for (const { fileKey } of documents) {
        await deleteFile(context, fileKey);
    }
}
