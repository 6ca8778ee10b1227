import { useState } from 'react';
import { describeLeaveRequest, REQUEST_KINDS } from './request-kinds.js';
import { useDevData } from './useDevData.js';

function Field({ label, options, ...control }) {
    return (
        <label>
            <small>{label}</small>
            {options ? (
                <select aria-label={label} required {...control}>
                    {options.length === 0 ? <option value="">None</option> : null}
                    {options.map(([value, text]) => (
                        <option key={value} value={value}>
                            {text}
                        </option>
                    ))}
                </select>
            ) : (
                <input step="any" {...control} />
            )}
        </label>
    );
}

function RequestResult({ requestKey }) {
    const result = useDevData(`/employee-app/requests/${requestKey}`);
    return (
        <p role="status" className={result?.status}>
            {[result?.status, result?.message].filter(Boolean).join(': ')}
        </p>
    );
}

function readPayload(form, { fields, toPayload = (values) => values }) {
    const entries = [...new FormData(form)].filter(([, text]) => text !== '');
    return toPayload(
        Object.fromEntries(
            entries.map(([name, text]) => [
                name,
                fields[name].type === 'number' ? Number(text) : text,
            ]),
        ),
    );
}

function RequestForm({ employeeId, kind }) {
    const views = useDevData(`/employee-app/employees/${employeeId}`);
    const [requestKey, setRequestKey] = useState(null);
    if (!views) {
        return null;
    }

    async function sendRequest(event) {
        event.preventDefault();
        const payload = readPayload(event.target, REQUEST_KINDS[kind]);
        const response = await fetch('/dev-api/employee-app/requests', {
            method: 'POST',
            headers: { 'Content-Type': 'application/json' },
            body: JSON.stringify({ employeeId, kind, payload }),
        });
        setRequestKey((await response.json()).key);
    }

    const [latestLeave] = views.leaveRequests;
    return (
        <>
            {kind === 'complaint' ? <small>{views.complaintNotices[0]?.notice}</small> : null}
            <form className="fields" onSubmit={sendRequest}>
                {Object.entries(REQUEST_KINDS[kind].fields).map(
                    ([name, { getOptions, ...field }]) => (
                        <Field key={name} name={name} options={getOptions?.(views)} {...field} />
                    ),
                )}
                <button>Send</button>
            </form>
            {latestLeave ? <small>Latest leave, {describeLeaveRequest(latestLeave)}</small> : null}
            {requestKey ? <RequestResult requestKey={requestKey} /> : null}
        </>
    );
}

export function EmployeeAppPanel() {
    const employees = useDevData('/employee-app/employees') ?? [];
    const [selectedId, setSelectedId] = useState(null);
    const [kind, setKind] = useState('leave');
    const employeeId = selectedId ?? employees[0]?.id;
    return (
        <section aria-label="Employee app">
            <h2>Employee app</h2>
            <div className="fields">
                <Field
                    label="Employee"
                    options={employees.map(({ id, name, departmentName }) => [
                        id,
                        `${name} · ${departmentName}`,
                    ])}
                    value={employeeId ?? ''}
                    onChange={(event) => setSelectedId(event.target.value)}
                />
                <Field
                    label="Request"
                    options={Object.entries(REQUEST_KINDS).map(([name, { label }]) => [
                        name,
                        label,
                    ])}
                    value={kind}
                    onChange={(event) => setKind(event.target.value)}
                />
            </div>
            {employeeId ? (
                <RequestForm key={`${employeeId}${kind}`} employeeId={employeeId} kind={kind} />
            ) : null}
        </section>
    );
}
