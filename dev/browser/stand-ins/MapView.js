import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';

const BRIDGE_SCRIPT = `<script>
    window.ReactNativeWebView = { postMessage: (json) => parent.postMessage(json, '*') };
</script>`;

export function MapView({ html, label, message, onMessage, style }) {
    const frameRef = useRef(null);
    const [loadCount, setLoadCount] = useState(0);
    const messageJson = JSON.stringify(message);

    useEffect(() => {
        if (loadCount > 0) {
            frameRef.current.contentWindow.postMessage(JSON.parse(messageJson), '*');
        }
    }, [loadCount, messageJson]);

    useEffect(() => {
        function receiveMessage({ source, data }) {
            if (source === frameRef.current?.contentWindow) {
                onMessage?.(JSON.parse(data));
            }
        }
        window.addEventListener('message', receiveMessage);
        return () => window.removeEventListener('message', receiveMessage);
    }, [onMessage]);

    return (
        <View style={style}>
            <iframe
                ref={frameRef}
                title={label}
                sandbox="allow-scripts"
                srcDoc={html.replace('<head>', `<head>${BRIDGE_SCRIPT}`)}
                onLoad={() => setLoadCount((count) => count + 1)}
                style={{ flex: 1, minHeight: 0, border: 0 }}
            />
        </View>
    );
}
