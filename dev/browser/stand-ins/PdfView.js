import wasmUrl from '@hyzyla/pdfium/pdfium.wasm?url';
import { useEffect, useRef, useState } from 'react';
import { Image, ScrollView } from 'react-native';

const PAGE_GAP = 10;

function toPageImage({ data, width, height }) {
    const canvas = Object.assign(document.createElement('canvas'), { width, height });
    canvas.getContext('2d').putImageData(new ImageData(new Uint8ClampedArray(data), width), 0, 0);
    return { uri: canvas.toDataURL(), aspectRatio: width / height };
}

// PDFium is also the engine that the Android app uses.
async function renderPages(file, password) {
    const { PDFiumLibrary } = await import('@hyzyla/pdfium');
    const library = await PDFiumLibrary.init({ wasmUrl });
    const pdf = await library.loadDocument(new Uint8Array(await file.arrayBuffer()), password);
    const pageImages = [];
    for (const page of pdf.pages()) {
        pageImages.push(toPageImage(await page.render({ scale: 1.5 })));
    }
    return pageImages;
}

export function PdfView({ file, password, style, ...callbacks }) {
    const callbacksRef = useRef(callbacks);
    const [pages, setPages] = useState(null);

    useEffect(() => {
        const { onPageChange, onPasswordRequired, onError } = callbacksRef.current;
        renderPages(file, password).then(
            (pageImages) => {
                setPages(pageImages);
                onPageChange(1, pageImages.length);
            },
            (error) => (/password/i.test(error.message) ? onPasswordRequired() : onError(error)),
        );
    }, [file, password]);

    function reportPage({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
        const fraction = (contentOffset.y + layoutMeasurement.height / 2) / contentSize.height;
        callbacks.onPageChange(Math.ceil(fraction * pages.length), pages.length);
    }

    return (
        <ScrollView
            role="document"
            aria-label={pages ? file.name : 'Loading'}
            tabIndex={0}
            onScroll={reportPage}
            scrollEventThrottle={100}
            style={style}
            contentContainerStyle={{ gap: PAGE_GAP }}
        >
            {pages?.map(({ uri, aspectRatio }, index) => (
                <Image key={index} source={{ uri }} style={{ aspectRatio }} />
            ))}
        </ScrollView>
    );
}
