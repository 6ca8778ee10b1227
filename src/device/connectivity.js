import NetInfo from '@react-native-community/netinfo';

// By default NetInfo polls a Google address. The app probes its own server instead.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const connectivity = {
    // `isConnected` is null while the state is unknown.
    subscribe: (onChange) =>
        NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false)),
};
