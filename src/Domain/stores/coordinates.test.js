import vectors from "../../../contract/vectors/stores.json";
import { parseCoordinates } from "./coordinates";

it.each(vectors.coordinates)(
    "parses $text as the import does",
    ({ text, expected }) => {
        expect(parseCoordinates(text)).toEqual(expected);
    },
);

it.each([
    "https://www.google.com/maps/place/Big+Ben/@51.49,-0.13,17z/data=!4m6!3m5!8m2!3d51.5007!4d-0.1246",
    "https://www.google.com/maps/@51.5007,-0.1246,17z",
    "https://www.google.com/maps/search/?api=1&query=51.5007%2C-0.1246",
    "Big Ben\nhttps://maps.apple.com/?sll=51.49,-0.13&ll=51.5007,-0.1246&q=Big%20Ben",
    "https://maps.apple.com/place?coordinate=51.5007,-0.1246",
    "https://www.openstreetmap.org/?mlat=51.5007&mlon=-0.1246#map=17/51.49/-0.13",
    "https://www.openstreetmap.org/#map=17/51.5007/-0.1246",
    "geo:51.5007,-0.1246?z=17",
])("reads the marker, or else the centre, of %j", link => {
    expect(parseCoordinates(link)).toEqual({ lat: 51.5007, lng: -0.1246 });
});
