import { STAFF_ROLES } from '@mohar/core/roles.js';
import { useState } from 'react';
import {
    LinkRow,
    QueryStatus,
    Screen,
    ScrollBody,
    ShowMoreButton,
} from '../../components/common/index.js';
import { RowGroup, SearchBar, StatusMessage } from '../../components/ui/index.js';
import { usePagedList } from '../../hooks/useServerData.js';
import { useToday } from '../../hooks/useToday.js';
import { queryEmployees } from '../../services/employees.service.js';
import { useCurrentUser } from '../../state/session.js';
import { EmployeeRow } from '../employees/EmployeeRow.js';
import { useSettingsLinks } from '../settings/useSettingsLinks.js';
import { COUNTER_SECTIONS } from './CountersCard.js';
import { useHome } from './useHome.js';

const PEOPLE_PAGE_SIZE = 10;

/** The screens that Home and Settings offer this user, in which every term starts a word. */
function useMatchingLinks(searchText) {
    const terms = searchText.toLowerCase().split(/\s+/);
    const menuLinks = useHome().links.filter(({ section }) => !COUNTER_SECTIONS.includes(section));
    const linksByTitle = new Map(
        [...menuLinks, ...useSettingsLinks()].map((link) => [link.title, link]),
    );
    return [...linksByTitle.values()].filter(({ title, subtitle = '' }) =>
        terms.every((term) => ` ${title} ${subtitle}`.toLowerCase().includes(` ${term}`)),
    );
}

export function SearchScreen() {
    const today = useToday();
    const canSeePeople = STAFF_ROLES.includes(useCurrentUser().role);
    const [searchText, setSearchText] = useState('');
    const links = useMatchingLinks(searchText);
    const isSearchingPeople = canSeePeople && searchText !== '';
    const list = usePagedList(queryEmployees({ q: searchText, limit: PEOPLE_PAGE_SIZE }), {
        enabled: isSearchingPeople,
    });
    const people = isSearchingPeople ? list.items : [];
    const isWaitingForPeople = isSearchingPeople && !list.data;
    return (
        <Screen title="Search">
            <ScrollBody isRefreshable={false} keyboardDismissMode="on-drag">
                <SearchBar
                    placeholder={canSeePeople ? 'Search people and screens' : 'Search screens'}
                    onSearch={setSearchText}
                    autoFocus
                />
                {people.length > 0 ? (
                    <RowGroup title="People" icon="users" tone="people">
                        {people.map((employee) => (
                            <EmployeeRow key={employee.id} employee={employee} today={today} />
                        ))}
                        {list.hasNextPage ? <ShowMoreButton list={list} /> : null}
                    </RowGroup>
                ) : null}
                {links.length > 0 ? (
                    <RowGroup title="Screens" icon="th-large" tone="brand">
                        {links.map((link) => (
                            <LinkRow key={link.title} link={link} />
                        ))}
                    </RowGroup>
                ) : null}
                {isWaitingForPeople ? <QueryStatus query={list} /> : null}
                {!isWaitingForPeople && people.length + links.length === 0 ? (
                    <StatusMessage
                        icon="search"
                        title="No matches"
                        message="Try a name, an employee code or a screen’s title."
                    />
                ) : null}
            </ScrollBody>
        </Screen>
    );
}
