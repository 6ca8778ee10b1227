export const connectivity = {
    subscribe(onChange) {
        const controller = new AbortController();
        for (const eventName of ['online', 'offline']) {
            window.addEventListener(eventName, () => onChange(navigator.onLine), {
                signal: controller.signal,
            });
        }
        return () => controller.abort();
    },
};
