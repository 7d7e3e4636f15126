// react-native-image-viewing has no web build, so the preview uses the tablets' viewer.
export { ZoomableImageModal as BrowserImageViewer } from '@/components/ZoomableImageModal';
