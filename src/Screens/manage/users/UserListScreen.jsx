import { useState } from "react";
import FilterBar from "../../../Components/FilterBar";
import FilterChip from "../../../Components/FilterChip";
import FloatingButton from "../../../Components/FloatingButton";
import SearchField from "../../../Components/forms/SearchField";
import RecordList from "../../../Components/RecordList";
import Screen from "../../../Components/Screen";
import NoResultsState from "../../../Components/states/NoResultsState";
import QueryView from "../../../Components/states/QueryView";
import { useSearchResults } from "../../../Components/useSearchResults";
import { ROLE_LABELS } from "../../../Domain/access";
import { formatCount } from "../../../Domain/text";
import {
    ACCOUNT_STATUS_BADGES,
    getAccountStatus,
} from "../../../Domain/users/display";
import { useRequestSync } from "../../../Queries/sync";
import {
    useUserAccounts,
    useUserSyncTimes,
} from "../../../Queries/userAccounts";
import RefusedEditList from "../common/RefusedEditList";
import UserCard from "./UserCard";

const NO_ACCOUNTS = [];
const NO_FILTERS = { searchText: "", role: null, status: null };
const USER_ENTITIES = ["user", "userActivation", "userInvitation"];
const ROLE_OPTIONS = Object.entries(ROLE_LABELS).map(([value, label]) => ({
    value,
    label,
}));
const STATUS_OPTIONS = Object.entries(ACCOUNT_STATUS_BADGES).map(
    ([value, { label }]) => ({ value, label }),
);

const getAccountText = ({ name, email, role }) =>
    `${name} ${email} ${ROLE_LABELS[role]}`;

const UserListScreen = ({ navigation }) => {
    const accountsQuery = useUserAccounts();
    const syncTimesQuery = useUserSyncTimes();
    const requestSync = useRequestSync();
    const [filters, setFilters] = useState(NO_FILTERS);
    const accounts = useSearchResults(
        accountsQuery.data ?? NO_ACCOUNTS,
        getAccountText,
        filters.searchText,
    )
        .filter(account => !filters.role || account.role === filters.role)
        .filter(
            account =>
                !filters.status || getAccountStatus(account) === filters.status,
        );

    const bindFilter = name => ({
        value: filters[name],
        onChange: value => setFilters({ ...filters, [name]: value }),
    });
    const refreshUsers = () =>
        Promise.all([requestSync(), syncTimesQuery.refetch()]);
    const renderAccount = account => (
        <UserCard
            account={account}
            syncTimesByUserId={syncTimesQuery.data?.syncTimesByUserId}
        />
    );

    return (
        <Screen
            title="Users"
            subtitle={
                accountsQuery.data &&
                formatCount(accounts.length, "person", "people")
            }
            headerContent={
                <SearchField
                    label="Search name or e-mail"
                    {...bindFilter("searchText")}
                />
            }
        >
            <FilterBar>
                <FilterChip
                    label="Role"
                    allLabel="All roles"
                    options={ROLE_OPTIONS}
                    {...bindFilter("role")}
                />
                <FilterChip
                    label="Status"
                    allLabel="Any status"
                    options={STATUS_OPTIONS}
                    {...bindFilter("status")}
                />
            </FilterBar>
            <QueryView query={accountsQuery}>
                {() => (
                    <RecordList
                        items={accounts}
                        renderItem={renderAccount}
                        header={<RefusedEditList entities={USER_ENTITIES} />}
                        emptyState={
                            <NoResultsState
                                onClear={() => setFilters(NO_FILTERS)}
                            />
                        }
                        onRefresh={refreshUsers}
                    />
                )}
            </QueryView>
            <FloatingButton
                label="Invite user"
                icon="account-plus-outline"
                onPress={() => navigation.navigate("UserForm")}
            />
        </Screen>
    );
};

export default UserListScreen;
