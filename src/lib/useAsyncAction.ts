import { useRef, useState } from 'react';

type ActionState<Input> =
  | { status: 'idle' }
  | { status: 'pending' | 'succeeded'; input: Input }
  | { status: 'failed'; input: Input; error: unknown };

/** Tracks an action that the user starts. `run` never rejects, and ignores a call while pending. */
export function useAsyncAction<Input = void>(action: (input: Input) => Promise<void>) {
  const [state, setState] = useState<ActionState<Input>>({ status: 'idle' });
  // A ref, since a double tap can arrive before the next render.
  const isPendingRef = useRef(false);

  async function run(input: Input): Promise<void> {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    setState({ status: 'pending', input });
    try {
      await action(input);
      setState({ status: 'succeeded', input });
    } catch (error) {
      setState({ status: 'failed', input, error });
    } finally {
      isPendingRef.current = false;
    }
  }

  return { ...state, run };
}
