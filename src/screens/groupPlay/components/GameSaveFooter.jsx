import { AppText } from '../../../components/AppText';
import { SaveFooter } from '../../../components/SaveFooter';

/** A SaveFooter that says why it is disabled, since the field at fault can be in a closed sheet. */
export function GameSaveFooter(props) {
  const { validationMessage } = props.editor;
  return (
    <>
      {validationMessage && (
        <AppText
          role="alert"
          variant="caption"
          color="error"
          maxFontSizeMultiplier={1.4}
          className="text-center"
        >
          {validationMessage}
        </AppText>
      )}
      <SaveFooter {...props} />
    </>
  );
}
