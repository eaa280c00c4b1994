import { StackActions, useNavigation } from '@react-navigation/native';

/** Returns a function that replaces the confirmation with the recall's progress. */
export function useOpenProgress(): (issueId: string) => void {
  const navigation = useNavigation();
  return (issueId) => navigation.dispatch(StackActions.replace('RecallProgress', { issueId }));
}
