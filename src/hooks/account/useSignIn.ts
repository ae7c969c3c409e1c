import type { CodeRequest, VerifyRequest } from '../../../common/api/auth';
import { useServices } from '../../contexts/ServicesContext';
import { requestSignInCode } from '../../services/auth/authRequests';
import { useAppNavigation } from '../app/useAppNavigation';
import { useExclusiveMutation, type ExclusiveMutation } from '../forms/useExclusiveMutation';

/** The email screen and the code screen. */
const SIGN_IN_SCREEN_COUNT = 2;

export function useRequestSignInCode(): ExclusiveMutation<CodeRequest, void> {
  const { publicApi } = useServices();

  return useExclusiveMutation((request) => requestSignInCode(publicApi, request));
}

/** Signs in from the code screen, and returns to the screen that opened the sign-in. */
export function useSignIn(): ExclusiveMutation<VerifyRequest, void> {
  const { sessionStore } = useServices();
  const navigation = useAppNavigation();

  return useExclusiveMutation(sessionStore.signIn, () => {
    // A sign-in to another account has already reset the stack.
    if (navigation.isFocused()) {
      navigation.pop(SIGN_IN_SCREEN_COUNT);
    }
  });
}
