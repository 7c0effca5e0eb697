import { useRef, useState } from 'react';
import { AppTextInput } from '../../../components/AppTextInput';
import { useTheme } from '../../../context/ThemeContext';
import { useLayout } from '../../../hooks/useLayout';

/** An input that owns its text, so a keystroke sends no text back to the native view. */
export function UncontrolledTextInput({ initialText, onChangeText, ...inputProps }) {
  const textRef = useRef(initialText);

  // When its text style changes, the native input reapplies defaultValue and drops what was typed
  // (updateStateIfNeeded in React Native's TextInput shadow nodes).
  const styleKey = `${useTheme().colorScheme}:${useLayout().fontScale}`;
  const [snapshot, setSnapshot] = useState({ styleKey, text: initialText });
  if (snapshot.styleKey !== styleKey) {
    setSnapshot({ styleKey, text: textRef.current });
  }

  function handleChangeText(text) {
    textRef.current = text;
    onChangeText(text);
  }

  return (
    <AppTextInput defaultValue={snapshot.text} onChangeText={handleChangeText} {...inputProps} />
  );
}
