import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useAreas } from '../hooks/useAreas.js';
import { useIsMotionReduced } from '../hooks/useIsMotionReduced.js';
import { SignInScreen } from '../screens/sign-in/SignInScreen.js';
import { QueryCacheProvider } from '../state/query-cache.js';
import { useCurrentUser } from '../state/session.js';
import { useSessionSync } from '../state/useSessionSync.js';
import { useTheme } from '../theme/index.js';
import { ScreenBoundary } from './ScreenBoundary.js';

const NativeStack = createNativeStackNavigator();
const signedOutQueryClient = new QueryClient();

function renderScreenLayout({ children }) {
    return <ScreenBoundary>{children}</ScreenBoundary>;
}

function ScreenStack({ screens, initialRouteName, ref, children }) {
    const animation = useIsMotionReduced() ? 'fade' : 'default';
    return (
        <NavigationContainer
            ref={ref}
            theme={useTheme().navigation}
            documentTitle={{ enabled: false }}
        >
            <NativeStack.Navigator
                initialRouteName={initialRouteName}
                // From iOS 26 the back gesture is full-screen by default, over swipe-to-approve.
                screenOptions={{ headerShown: false, animation, fullScreenGestureEnabled: false }}
                screenLayout={renderScreenLayout}
            >
                {Object.entries(screens).map(([name, component]) => (
                    <NativeStack.Screen key={name} name={name} component={component} />
                ))}
            </NativeStack.Navigator>
            {children}
        </NavigationContainer>
    );
}

function SignedInNavigator({ ref }) {
    const areas = useAreas();
    useSessionSync();
    const screens = Object.assign({}, ...areas.map((area) => area.screens));
    return (
        <ScreenStack ref={ref} screens={screens} initialRouteName="Home">
            {areas.map(({ SessionEffects }, index) =>
                SessionEffects ? <SessionEffects key={index} /> : null,
            )}
        </ScreenStack>
    );
}

export function RootNavigator({ ref }) {
    const user = useCurrentUser();
    if (!user) {
        return (
            <QueryClientProvider client={signedOutQueryClient}>
                <ScreenStack screens={{ SignIn: SignInScreen }} />
            </QueryClientProvider>
        );
    }
    // A change of rights discards everything that was loaded under the old ones.
    const managedDepartmentId = user.role === 'manager' ? user.departmentId : null;
    const ownerKey = [user.id, user.role, managedDepartmentId, user.isCommitteeMember].join();
    return (
        <QueryCacheProvider key={ownerKey} ownerKey={ownerKey}>
            <SignedInNavigator ref={ref} />
        </QueryCacheProvider>
    );
}
