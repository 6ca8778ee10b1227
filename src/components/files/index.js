export { ExportActions, ExportButton, ExportSheet } from './ExportSheet.js';
export { FileField } from './FileField.js';
export { FileSourceButtons } from './FileSourceButtons.js';
export { FileThumbnail } from './FileThumbnail.js';
export { ListExportSheet, SpreadsheetExportSheet, useListExport } from './ListExportSheet.js';
export { UploadStatus } from './UploadStatus.js';
export { useUpload } from './useUpload.js';
