import { act } from 'expo-router/testing-library';
import { useEffect, useImperativeHandle } from 'react';

/** A `MapFrame` that records the app's commands and lets a test play the page's part. */
export function createMapFrameStub({ reportsReady = true } = {}) {
  const commands = [];
  const frame = { props: null };

  function MapFrame(props) {
    useImperativeHandle(props.ref, () => ({
      postMessage: (message) => commands.push(JSON.parse(message)),
    }));
    useEffect(() => {
      frame.props = props;
    });
    useEffect(() => {
      if (reportsReady) frame.props.onMessage(JSON.stringify({ type: 'ready' }));
    }, []);
    return null;
  }

  return {
    MapFrame,
    commands,
    getLastCommand: (type) => commands.findLast((command) => command.type === type),
    postEvent: (event) => act(async () => frame.props.onMessage(JSON.stringify(event))),
    terminateProcess: () => act(async () => frame.props.onFailure()),
  };
}
