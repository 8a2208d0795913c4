import { listRegions } from "../../Domain/stores/regions";

export const listRegionOptions = (stores = []) =>
    listRegions(stores).map(region => ({ value: region, label: region }));

export const listTemplateFamilyOptions = (templates = []) =>
    templates.map(({ familyId, name }) => ({ value: familyId, label: name }));
