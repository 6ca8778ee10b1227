import Pdf from 'react-native-pdf';

// Both platforms report "Password required or incorrect password." and no error code.
const PASSWORD_ERROR = /password/i;
const FIT_WIDTH = 0;

/** Shows a local `file`. `onPageChange` receives `(pageNumber, pageCount)`. */
export function PdfView({
    file,
    password,
    canCopyText,
    onPageChange,
    onPasswordRequired,
    onError,
    style,
}) {
    return (
        <Pdf
            source={{ uri: file.uri }}
            password={password}
            fitPolicy={FIT_WIDTH}
            enableTextSelection={canCopyText}
            onLoadComplete={(pageCount) => onPageChange(1, pageCount)}
            onPageChanged={onPageChange}
            onError={(error) =>
                PASSWORD_ERROR.test(error.message) ? onPasswordRequired() : onError(error)
            }
            style={style}
        />
    );
}
