import { StackActions } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { DRAFT_IDLE_TIMEOUT_MS } from '../../services/measurement/measurementDraft';
import { useAppNavigation, type AppNavigation } from '../app/useAppNavigation';
import { useDraftActions } from './useDraftActions';

/** A link launches or foregrounds the app, and the screen that it opens must stay. */
function isViewingShare(navigation: AppNavigation): boolean {
  return navigation.getState().routes.at(-1)?.name === 'ShareViewer';
}

/**
 * For the Measure setup screen. At launch it reopens a recent draft. After the idle timeout in the
 * background it returns to the setup screen, which asks whether to resume.
 */
export function useDraftRestoration(): void {
  const { appLifecycle, measurementStore } = useServices();
  const navigation = useAppNavigation();
  const openDraft = useEffectEvent(useDraftActions().openDraft);

  useEffect(() => {
    if (measurementStore.takeInterruptedDraft() && !isViewingShare(navigation)) {
      openDraft();
    }
  }, [measurementStore, navigation]);

  useEffect(() => {
    let backgroundedAtMs = Infinity;
    return appLifecycle.subscribe((isForeground) => {
      const { index, key } = navigation.getState();
      const isIdle = Date.now() - backgroundedAtMs >= DRAFT_IDLE_TIMEOUT_MS;
      if (isForeground && index > 0 && isIdle && !isViewingShare(navigation)) {
        navigation.dispatch({ ...StackActions.popToTop(), target: key });
      }
      backgroundedAtMs = isForeground ? Infinity : Date.now();
    });
  }, [appLifecycle, navigation]);
}
