import { useNavigation } from '@react-navigation/native';
import { Row, RowGroup } from '../ui/index.js';

/** A Row that opens a screen. `link` is Row props plus `{ screen, params? }`. */
export function LinkRow({ link }) {
    const navigation = useNavigation();
    const { screen, params, section, ...row } = link;
    return <Row {...row} onPress={() => navigation.navigate(screen, params)} />;
}

/** One RowGroup for each of `sections` (Heading props by section name) that has links. */
export function LinkGroups({ sections, links }) {
    return Object.entries(sections).map(([section, heading]) => {
        const sectionLinks = links.filter((link) => link.section === section);
        if (sectionLinks.length === 0) {
            return null;
        }
        return (
            <RowGroup key={section} {...heading}>
                {sectionLinks.map((link) => (
                    <LinkRow key={link.title} link={link} />
                ))}
            </RowGroup>
        );
    });
}
