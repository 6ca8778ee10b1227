// `ink` is text on `tint`, and `bar` is for charts. Text on a fill of `ink` is `palette.onInk`.
function createTones(inkAndTintByTone) {
    const barColors = {
        brand: '#6366F1',
        good: '#10B981',
        waiting: '#F59E0B',
        bad: '#EF4444',
        info: '#2196F3',
        leave: '#8B5CF6',
        people: '#EC4899',
        payroll: '#A569BD',
        teal: '#14B8A6',
        cyan: '#06B6D4',
        neutral: '#9CA3AF',
    };
    const entries = Object.entries(inkAndTintByTone);
    return Object.fromEntries(
        entries.map(([tone, [ink, tint]]) => [tone, { ink, tint, bar: barColors[tone] }]),
    );
}

export const lightTones = createTones({
    brand: ['#4F46E5', '#EEF2FF'],
    good: ['#0B7D57', '#D1FAE5'],
    waiting: ['#9B6306', '#FEF3C7'],
    bad: ['#D11212', '#FEE2E2'],
    info: ['#0A6FC0', '#E3F2FD'],
    leave: ['#7943F5', '#F3E8FF'],
    people: ['#CE1570', '#FCE7F3'],
    payroll: ['#8E44AD', '#F4ECF7'],
    teal: ['#0E7C70', '#CCFBF1'],
    cyan: ['#04798D', '#CFFAFE'],
    neutral: ['#626875', '#F3F4F6'],
});

export const darkTones = createTones({
    brand: ['#A5B4FC', '#272C58'],
    good: ['#6EE7B7', '#123A36'],
    waiting: ['#FCD34D', '#3D321D'],
    bad: ['#FCA5A5', '#45222E'],
    info: ['#90CAF9', '#173252'],
    leave: ['#C4B5FD', '#2F2857'],
    people: ['#F9A8D4', '#42233F'],
    payroll: ['#DDB4F0', '#372650'],
    teal: ['#5EEAD4', '#133A42'],
    cyan: ['#67E8F9', '#12384B'],
    neutral: ['#A3ABBD', '#20283D'],
});

// Surfaces that are dark in both themes. Text on them is `onDark` or `onDarkMuted`.
const darkSurfaces = {
    charcoal: '#1F2937',
    charcoalRaised: '#374151',
    onDark: '#FFFFFF',
    onDarkMuted: '#E0E7FF',
    alert: '#D11212',
    floatingShadow: '0 4px 12px rgba(17, 24, 39, 0.28)',
};

export const lightPalette = {
    ...darkSurfaces,
    page: '#F8FAFC',
    card: '#FFFFFF',
    sunken: '#F3F4F6',
    line: '#E5E7EB',
    outline: '#8A909C',
    text: '#111827',
    muted: '#626875',
    onInk: '#FFFFFF',
    hero: '#4F46E5',
    heroRaised: '#4338CA',
    cardEdge: '#EEF0F4',
    cardShadow: '0 2px 4px rgba(17, 24, 39, 0.08)',
    backdrop: 'rgba(17, 24, 39, 0.5)',
};

export const darkPalette = {
    ...darkSurfaces,
    page: '#0B1020',
    card: '#161C2E',
    sunken: '#20283D',
    line: '#2E3750',
    outline: '#737D96',
    text: '#F3F4F6',
    muted: '#A3ABBD',
    onInk: '#0B1020',
    hero: '#3730A3',
    heroRaised: '#2B2683',
    cardEdge: '#2E3750',
    cardShadow: undefined,
    backdrop: 'rgba(0, 0, 0, 0.65)',
};
