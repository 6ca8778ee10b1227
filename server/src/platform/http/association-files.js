import { Router } from 'express';

/** The files by which iOS and Android let the app use this host's passkeys. */
export function createAssociationRouter({ appId, iosTeamId, androidCertFingerprints }) {
    const androidStatement = {
        relation: [
            'delegate_permission/common.handle_all_urls',
            'delegate_permission/common.get_login_creds',
        ],
        target: {
            namespace: 'android_app',
            package_name: appId,
            sha256_cert_fingerprints: androidCertFingerprints,
        },
    };
    return Router()
        .get('/apple-app-site-association', (_request, response) =>
            response.json({ webcredentials: { apps: iosTeamId ? [`${iosTeamId}.${appId}`] : [] } }),
        )
        .get('/assetlinks.json', (_request, response) =>
            response.json(androidCertFingerprints.length > 0 ? [androidStatement] : []),
        );
}
