import { Fragment } from "react";
import { Text } from "react-native";
import Card from "../../Components/Card";
import ListRow from "../../Components/ListRow";
import RowGroup from "../../Components/RowGroup";
import Screen from "../../Components/Screen";
import ScreenScroll from "../../Components/ScreenScroll";
import SectionTitle from "../../Components/SectionTitle";
import { textStyles } from "../../Config/theme";
import { formatNumber } from "../../Domain/text";
import { useOrganisationSettings } from "../../Queries/organisation";
import { useCurrentUser } from "../../Queries/session";
import { useRequestSync } from "../../Queries/sync";
import FirstSyncGate from "../common/FirstSyncGate";
import RefusedEditList from "./common/RefusedEditList";
import { getManageGroups } from "./manageMenu";

const RecordCount = ({ useCount }) => {
    const count = useCount();
    return (
        count !== undefined && (
            <Text style={textStyles.label}>{formatNumber(count)}</Text>
        )
    );
};

const ManageTabScreen = ({ navigation }) => {
    const user = useCurrentUser();
    const requestSync = useRequestSync();
    const { data: organisation } = useOrganisationSettings();

    const renderRow = ({
        routeName,
        icon,
        tone,
        title,
        description,
        useCount,
    }) => (
        <ListRow
            key={routeName}
            icon={icon}
            tone={tone}
            title={title}
            subtitle={description}
            trailing={useCount && <RecordCount useCount={useCount} />}
            hasChevron
            onPress={() => navigation.navigate(routeName)}
        />
    );

    return (
        <Screen title="Manage" subtitle={organisation?.name}>
            <FirstSyncGate>
                <ScreenScroll onRefresh={requestSync}>
                    <RefusedEditList />
                    {getManageGroups(user).map(({ title, rows }) => (
                        <Fragment key={title}>
                            <SectionTitle>{title}</SectionTitle>
                            <Card>
                                <RowGroup>{rows.map(renderRow)}</RowGroup>
                            </Card>
                        </Fragment>
                    ))}
                </ScreenScroll>
            </FirstSyncGate>
        </Screen>
    );
};

export default ManageTabScreen;
