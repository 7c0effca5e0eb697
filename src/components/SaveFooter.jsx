import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { SaveErrorBanner } from './SaveErrorBanner';

/** The footer of a screen built on useEditor. `children` is an optional button beside Save. */
export function SaveFooter({ editor, label, onSave, children }) {
  const { t } = useTranslation();
  return (
    <>
      <SaveErrorBanner error={editor.saveError} />
      <ButtonRow>
        {children}
        <Button
          label={label ?? t('common.save')}
          icon={faCheck}
          disabled={editor.validationMessage !== null}
          onPress={onSave}
        />
      </ButtonRow>
    </>
  );
}
