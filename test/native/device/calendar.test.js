import { Platform } from 'react-native';
import CalendarEvents from 'react-native-calendar-events';
import { calendar } from '../../../src/device/calendar.js';

jest.mock('react-native-calendar-events', () => ({
    requestPermissions: jest.fn(),
    checkPermissions: jest.fn(),
    fetchAllEvents: jest.fn(),
    findCalendars: jest.fn(),
    saveEvent: jest.fn(),
}));

const deadline = { title: 'PF for December', date: '2027-01-15' };

beforeEach(() => {
    CalendarEvents.requestPermissions.mockResolvedValue('authorized');
    CalendarEvents.findCalendars.mockResolvedValue([
        { id: '1', isPrimary: true, allowsModifications: false },
        { id: '2', isPrimary: false, allowsModifications: true },
        { id: '3', isPrimary: true, allowsModifications: true },
    ]);
    CalendarEvents.fetchAllEvents.mockImplementation(async (from, to) =>
        CalendarEvents.saveEvent.mock.calls
            .filter(([, { startDate, endDate }]) => startDate < to && endDate >= from)
            .map(([title]) => ({ id: '41', title })),
    );
});

test('a deadline spans its own day on a phone eight hours behind UTC', async () => {
    await calendar.addAllDayEvent(deadline);
    expect(CalendarEvents.saveEvent.mock.lastCall[1]).toMatchObject({
        allDay: true,
        ...Platform.select({
            android: {
                startDate: '2027-01-15T00:00:00.000Z',
                endDate: '2027-01-16T00:00:00.000Z',
                timeZone: 'UTC',
            },
            ios: { startDate: '2027-01-15T08:00:00.000Z', endDate: '2027-01-16T07:59:00.000Z' },
        }),
    });
});

test('adding a deadline twice saves one event', async () => {
    await calendar.addAllDayEvent(deadline);
    expect(await calendar.addAllDayEvent(deadline)).toBe('exists');
    expect(CalendarEvents.saveEvent).toHaveBeenCalledTimes(1);
});

test('the same title on the next day is another event', async () => {
    await calendar.addAllDayEvent(deadline);
    expect(await calendar.addAllDayEvent({ ...deadline, date: '2027-01-16' })).toBe('added');
});

test('moving a deadline updates its existing event', async () => {
    CalendarEvents.checkPermissions.mockResolvedValue('authorized');
    await calendar.addAllDayEvent(deadline);
    await calendar.moveAllDayEvent({ ...deadline, date: '2027-01-20' }, deadline.date);
    expect(CalendarEvents.saveEvent.mock.lastCall[1]).toMatchObject({
        id: '41',
        startDate: expect.stringMatching(/^2027-01-20/),
    });
});

test('the event goes to the writable primary calendar', async () => {
    await calendar.addAllDayEvent(deadline);
    expect(CalendarEvents.saveEvent.mock.lastCall[1].calendarId).toBe('3');
});

test('a denied permission is reported', async () => {
    CalendarEvents.requestPermissions.mockResolvedValue('denied');
    expect(await calendar.addAllDayEvent(deadline)).toBe('denied');
});

test('a phone without a writable calendar is reported', async () => {
    CalendarEvents.findCalendars.mockResolvedValue([]);
    expect(await calendar.addAllDayEvent(deadline)).toBe('noCalendar');
});
