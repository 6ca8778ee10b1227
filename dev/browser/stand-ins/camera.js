import { useEffect, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';
import { createLocalFile } from './files.js';
import { phone } from './phone.js';

function drawPageOnDesk(canvas) {
    const context = canvas.getContext('2d');
    context.fillStyle = '#8B7355';
    context.fillRect(0, 0, canvas.width, canvas.height);
    context.fillStyle = '#FDFCF8';
    context.fillRect(90, 90, 720, 1020);
    context.fillStyle = '#374151';
    context.fillRect(160, 180, 340, 36);
    context.fillStyle = '#D1D5DB';
    for (let top = 290; top < 1000; top += 60) {
        context.fillRect(160, top, 380 + Math.random() * 200, 16);
    }
}

function Viewfinder({ ref, style }) {
    const canvasRef = useRef(null);
    useEffect(() => drawPageOnDesk(canvasRef.current), []);
    useImperativeHandle(ref, () => ({
        async takePhoto() {
            const blob = await new Promise((resolve) =>
                canvasRef.current.toBlob(resolve, 'image/jpeg'),
            );
            return createLocalFile(blob, 'Photo.jpg');
        },
    }));
    return (
        <View style={style}>
            <canvas
                ref={canvasRef}
                width={900}
                height={1200}
                style={{ flex: 1, minHeight: 0, objectFit: 'contain' }}
            />
        </View>
    );
}

export const camera = { requestPermission: async () => phone.permissions.camera, Viewfinder };
