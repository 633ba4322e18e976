import { useServices } from '../services/ServicesContext';
import Button from './Button';
import EmptyState from './EmptyState';

/** `children` are the ways forward without a camera. */
export default function CameraDenied({ text, children }) {
  const { openSystemSettings } = useServices();
  return (
    <EmptyState
      icon="camera"
      tone="warn"
      title="The camera is not available"
      text={openSystemSettings ? text : `${text} Camera access is in your browser’s site settings.`}
    >
      {children}
      {openSystemSettings && <Button variant="text" title="Open settings" onPress={openSystemSettings} />}
    </EmptyState>
  );
}
