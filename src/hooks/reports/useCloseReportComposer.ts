import { CommonActions } from '@react-navigation/native';
import { useAppNavigation, type StackParamList } from '../app/useAppNavigation';

const COMPOSER_ROUTE_NAMES: (keyof StackParamList)[] = ['ReportComposer', 'ReportPreview'];

/** Returns a function that removes the composer and its preview from the stack, and can open a sent report. */
export function useCloseReportComposer(): (reportId?: string) => void {
  const navigation = useAppNavigation();

  return (reportId) =>
    navigation.dispatch((state) => {
      const routes = [
        ...state.routes.filter(({ name }) => !COMPOSER_ROUTE_NAMES.includes(name)),
        ...(reportId ? [{ name: 'ReportDetail', params: { reportId } }] : []),
      ];
      return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
    });
}
