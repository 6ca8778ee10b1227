// One family for each weight: Android finds a font by file name, and iOS by PostScript name.
export const FONT = {
    medium: 'Inter-Medium',
    semiBold: 'Inter-SemiBold',
    bold: 'Inter-Bold',
    extraBold: 'Inter-ExtraBold',
};

export const TEXT_VARIANTS = {
    figure: { fontFamily: FONT.extraBold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
    title: { fontFamily: FONT.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
    header: { fontFamily: FONT.bold, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
    group: { fontFamily: FONT.extraBold, fontSize: 16, lineHeight: 22 },
    row: { fontFamily: FONT.bold, fontSize: 15, lineHeight: 20 },
    input: { fontFamily: FONT.medium, fontSize: 15, lineHeight: 20 },
    label: { fontFamily: FONT.semiBold, fontSize: 14, lineHeight: 20 },
    body: { fontFamily: FONT.medium, fontSize: 14, lineHeight: 20 },
    tag: { fontFamily: FONT.semiBold, fontSize: 12, lineHeight: 16 },
    caption: { fontFamily: FONT.medium, fontSize: 12, lineHeight: 17 },
};
