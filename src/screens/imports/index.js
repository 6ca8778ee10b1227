import { ExportScreen } from './ExportScreen.js';
import { ImportScreen } from './ImportScreen.js';

const IMPORT_LINK = {
    icon: 'file-import',
    tone: 'teal',
    title: 'Import',
    subtitle: 'People, pay and leave from Excel',
    screen: 'Import',
};
const EXPORT_LINK = {
    icon: 'file-export',
    tone: 'info',
    title: 'Export',
    subtitle: 'Any list, or the whole company',
    screen: 'Export',
};

function listLinks(user, section, links) {
    return user.role === 'hr' ? links.map((link) => ({ ...link, section })) : [];
}

export const importsArea = {
    screens: { Import: ImportScreen, Export: ExportScreen },
    getHomeLinks: ({ user }) => listLinks(user, 'people', [{ ...IMPORT_LINK, isCompact: true }]),
    getSettingsLinks: ({ user }) => listLinks(user, 'data', [IMPORT_LINK, EXPORT_LINK]),
};
