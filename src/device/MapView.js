import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { WebView } from 'react-native-webview';

/**
 * Shows the self-contained page `html`. The page receives `message` in a 'message' event on `window`,
 * once loaded and on each change. It answers with `window.ReactNativeWebView.postMessage(json)`.
 */
export function MapView({ html, label, message, onMessage, style }) {
    const webViewRef = useRef(null);
    const [loadCount, setLoadCount] = useState(0);
    const messageJson = JSON.stringify(message);

    useEffect(() => {
        if (loadCount > 0) {
            webViewRef.current.injectJavaScript(`window.postMessage(${messageJson}, '*'); true;`);
        }
    }, [loadCount, messageJson]);

    return (
        <View style={style}>
            <WebView
                ref={webViewRef}
                aria-label={label}
                source={{ html }}
                // An origin outside this list would open in the phone's browser instead of being refused.
                originWhitelist={['*']}
                onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
                setSupportMultipleWindows={false}
                nestedScrollEnabled
                bounces={false}
                onLoad={() => setLoadCount((count) => count + 1)}
                onMessage={({ nativeEvent }) => onMessage?.(JSON.parse(nativeEvent.data))}
            />
        </View>
    );
}
