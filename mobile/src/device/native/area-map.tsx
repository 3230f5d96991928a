import type { Point } from "@staff-clock/core/api/workplaces";
import { useEffect, useRef, useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import MapView, { Circle, Marker, type LatLng, type Region } from "react-native-maps";
import type { AreaMapProps } from "../device.ts";

const ISRAEL: Region = { latitude: 31.4, longitude: 35, latitudeDelta: 4.2, longitudeDelta: 2 };
const FEW_STREETS_IN_DEGREES = 0.006;
const FILL_ALPHA_HEX = "26";

export function AreaMap({ pin, radiusM, color, label, onMovePin }: AreaMapProps): ReactElement {
  const map = useRef<MapView>(null);
  const pinInView = useRef(pin);
  const [initialRegion] = useState(pin ? regionAround(pin) : ISRAEL);
  // Android drops a camera move that comes before the map is ready.
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (!isReady || !pin || isSamePoint(pin, pinInView.current)) return;
    pinInView.current = pin;
    map.current?.animateToRegion(regionAround(pin));
  }, [isReady, pin]);

  function placeByHand(event: { nativeEvent: { coordinate: LatLng } }): void {
    const { latitude, longitude } = event.nativeEvent.coordinate;
    pinInView.current = { lat: latitude, lng: longitude };
    onMovePin(pinInView.current);
  }

  return (
    <MapView
      ref={map}
      style={StyleSheet.absoluteFill}
      accessibilityLabel={label}
      initialRegion={initialRegion}
      pitchEnabled={false}
      rotateEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsReady(true)}
      onPress={placeByHand}
      // On Android, a tap on a café's own icon is not a press on the map.
      onPoiClick={placeByHand}
    >
      {pin && (
        <>
          <Circle
            center={toLatLng(pin)}
            radius={radiusM}
            strokeWidth={2}
            strokeColor={color}
            fillColor={`${color}${FILL_ALPHA_HEX}`}
          />
          <Marker coordinate={toLatLng(pin)} pinColor={color} draggable onDragEnd={placeByHand} />
        </>
      )}
    </MapView>
  );
}

function regionAround(point: Point): Region {
  return {
    ...toLatLng(point),
    latitudeDelta: FEW_STREETS_IN_DEGREES,
    longitudeDelta: FEW_STREETS_IN_DEGREES,
  };
}

function toLatLng({ lat, lng }: Point): LatLng {
  return { latitude: lat, longitude: lng };
}

function isSamePoint(point: Point, other: Point | null): boolean {
  return point.lat === other?.lat && point.lng === other.lng;
}
