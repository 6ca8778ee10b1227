/** The simulated phone's state. Journeys and the browser console reach it as `window.phone`. */
export const phone = {
    permissions: { camera: true, calendar: true, notifications: true, location: true },
    position: { lat: 12.9721, lng: 77.5952, accuracyMeters: 20 },
    calendarEvents: [],
    reminders: [],
    localFileUris: [],
};

window.phone = phone;

/** Acts as a user who turns every permission on in the phone's settings. */
export function openAppSettings() {
    for (const name of Object.keys(phone.permissions)) {
        phone.permissions[name] = true;
    }
}
