import { Button } from '../../components/Button';
import { useFeedback } from '../../context/FeedbackContext';
import { useExport } from '../../services/exports.service';

/** Calls `exportFile(account, subject)`, which opens the share sheet. */
export function ExportButton({ exportFile, subject, onSuccess, ...props }) {
  const { showError } = useFeedback();
  const { mutate, isPending } = useExport(exportFile);
  return (
    <Button
      variant="outline"
      icon="share-outline"
      isLoading={isPending}
      onPress={() => mutate(subject, { onSuccess, onError: showError })}
      {...props}
    />
  );
}
