import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

/** Goes back after the next render, by which `DiscardGuard` knows that the form was saved. */
export function useCloseScreen(): () => void {
  const navigation = useNavigation();
  const [isClosing, setIsClosing] = useState(false);
  useEffect(() => {
    if (isClosing) navigation.goBack();
  }, [isClosing, navigation]);
  return () => setIsClosing(true);
}
