import { useState } from 'react';
import { findDecision, useDecisions } from '../../state/approvals.js';
import { queueLeaveDecision } from './queue-leave-decision.js';

// The version is part of the key, so a request that changes drops out of the selection.
function getSelectionKey({ id, version }) {
    return `${id}:${version}`;
}

/** Selects several of the inbox's `requests`, and queues one approval for each. */
export function useBulkApproval(requests) {
    const decisions = useDecisions();
    const [selectedKeys, setSelectedKeys] = useState(null);
    const selectable = requests.filter(
        (request) =>
            request.canDecide && request.shortDays === 0 && !findDecision(decisions, request),
    );
    const selected = selectable.filter((request) =>
        selectedKeys?.includes(getSelectionKey(request)),
    );
    const selectRequests = (chosen) => setSelectedKeys(chosen.map(getSelectionKey));
    const stopSelecting = () => setSelectedKeys(null);

    /** Returns the props that put a request's card into selection mode. */
    function getCardProps(request) {
        if (!selectable.includes(request)) {
            return { canDecide: false };
        }
        const isSelected = selected.includes(request);
        const toggled = isSelected
            ? selected.filter((other) => other !== request)
            : [...selected, request];
        return { selection: { isSelected, onToggle: () => selectRequests(toggled) } };
    }

    function approveSelected() {
        queueLeaveDecision(selected, 'approve');
        stopSelecting();
    }

    return {
        isSelecting: selectedKeys !== null,
        selectableCount: selectable.length,
        selectedCount: selected.length,
        selectNone: () => selectRequests([]),
        selectAll: () => selectRequests(selectable),
        stopSelecting,
        getCardProps,
        approveSelected,
    };
}
