import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { KeystrokeBuffer } from './scanInput';
import type { BareInputProps } from '../controls/BareInput';
import { useFocusClaimCount } from '../controls/focusClaims';

/** Lets a tap on another field land before the scan field takes the focus back. */
const REFOCUS_DELAY_MS = 120;

interface ScanInput {
  inputProps: BareInputProps;
  hasFocus: boolean;
  isTyping: boolean;
  toggleTyping(): void;
}

/** Keeps an input focused for a hardware scanner, and reports each code that ends in it. */
export function useScanInput(onScan: (code: string) => void): ScanInput {
  const inputRef = useRef<TextInput>(null);
  const [buffer] = useState(() => new KeystrokeBuffer());
  const [hasFocus, setHasFocus] = useState(false);
  const [isTyping, setIsTyping] = useState(false);
  const isScreenFocused = useIsFocused();
  const isFocusFree = useFocusClaimCount((count) => count === 0);

  useEffect(() => {
    if (hasFocus || !isScreenFocused || !isFocusFree) return;
    const timer = setTimeout(() => inputRef.current?.focus(), REFOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [hasFocus, isScreenFocused, isFocusFree]);

  function reportCodes(codes: string[]): void {
    if (codes.length > 0) inputRef.current?.clear();
    codes.forEach((code) => onScan(code));
  }

  return {
    hasFocus,
    isTyping,
    toggleTyping() {
      setIsTyping(!isTyping);
      // The soft keyboard follows `showSoftInputOnFocus` only at the next focus.
      inputRef.current?.blur();
    },
    inputProps: {
      ref: inputRef,
      autoFocus: true,
      showSoftInputOnFocus: isTyping,
      submitBehavior: 'submit',
      blurOnSubmit: false,
      onChangeText: (text) => reportCodes(buffer.updateText(text)),
      onSubmitEditing: () => reportCodes(buffer.takeCodes()),
      onKeyPress(event) {
        if (event.nativeEvent.key !== 'Tab') return;
        event.preventDefault();
        reportCodes(buffer.takeCodes());
      },
      onFocus: () => setHasFocus(true),
      onBlur() {
        setHasFocus(false);
        if (isTyping) return;
        // Android reports a scanner's Tab only as a loss of focus.
        const codes = buffer.takeCodes();
        if (codes.length > 0) inputRef.current?.focus();
        reportCodes(codes);
      },
    },
  };
}
