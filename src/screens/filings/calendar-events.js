import { describeFiling } from '@mohar/core/filings/kinds.js';

const STORAGE_KEY = 'mohar.calendarEventDates';

/** Calendars are often shared, so the event holds no amount. */
export function toCalendarEvent(filing) {
    return { key: filing.id, title: `${describeFiling(filing)} is due`, date: filing.dueDate };
}

async function loadAddedDates(storage) {
    return JSON.parse((await storage.getItem(STORAGE_KEY)) ?? '{}');
}

async function saveAddedDate(storage, { key, date }) {
    const datesByKey = await loadAddedDates(storage);
    await storage.setItem(STORAGE_KEY, JSON.stringify({ ...datesByKey, [key]: date }));
}

/** Moves those of `events` that this phone added on another date. It never asks for access. */
export async function moveAddedEvents({ calendar, storage }, events) {
    const datesByKey = await loadAddedDates(storage);
    for (const event of events) {
        const addedDate = datesByKey[event.key];
        if (
            addedDate &&
            addedDate !== event.date &&
            (await calendar.moveAllDayEvent(event, addedDate))
        ) {
            await saveAddedDate(storage, event);
        }
    }
}

/** Returns the outcome of addAllDayEvent. */
export async function addCalendarEvent(device, event) {
    await moveAddedEvents(device, [event]);
    const outcome = await device.calendar.addAllDayEvent(event);
    if (outcome === 'added' || outcome === 'exists') {
        await saveAddedDate(device.storage, event);
    }
    return outcome;
}
