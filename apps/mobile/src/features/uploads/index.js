export { ImageViewer } from './components/ImageViewer';
export { PhotoField } from './components/PhotoField';
export { buildPhotosSchema, getUploadIds, toPhotoValues } from './formSchemas';
export { UPLOAD_ERROR_MESSAGES } from './uploadFile';
export { useDocumentUpload } from './useDocumentUpload';
