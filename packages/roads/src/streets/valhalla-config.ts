/** `timedistancematrix` is quicker within a town, and ten times slower across a country. */
export type MatrixAlgorithm = 'timedistancematrix' | 'costmatrix';

export const MAX_STREET_LEG_KM = 1000;
const TILE_CACHE_BYTES = 128 * 2 ** 20;

const limitsWithin = (matrixKm: number) => ({
  max_distance: 2 * MAX_STREET_LEG_KM * 1000,
  max_locations: 1000,
  max_matrix_distance: matrixKm * 1000,
  max_matrix_location_pairs: 1_000_000,
});

// Valhalla will not start without limits for its other services, none of which we call.
const UNUSED_LIMITS = {
  pedestrian: {
    ...limitsWithin(1),
    min_multimodal_walking_distance: 1,
    max_multimodal_walking_distance: 1,
  },
  centroid: { max_distance: 1, max_locations: 1 },
  isochrone: {
    max_contours: 1,
    max_time_contour: 1,
    max_distance: 1,
    max_locations: 1,
    max_distance_contour: 1,
  },
  skadi: { max_shape: 1, min_resample: 1 },
  status: { allow_verbose: false },
  trace: {
    max_distance: 1,
    max_gps_accuracy: 1,
    max_search_radius: 1,
    max_shape: 1,
    max_alternates: 1,
    max_alternates_shape: 1,
  },
  max_alternates: 0,
  max_exclude_locations: 0,
  max_exclude_polygons_length: 0,
  max_timedep_distance: 0,
};
const UNUSED_MAP_MATCHING = {
  mode: 'auto',
  customizable: [],
  default: { breakage_distance: 1 },
  grid: { size: 1, cache_size: 1 },
};

export const valhallaConfig = (folder: string, algorithm: MatrixAlgorithm = 'costmatrix') => ({
  logging: { type: '' },
  mjolnir: {
    tile_dir: folder,
    max_cache_size: TILE_CACHE_BYTES,
    include_bicycle: false,
    include_pedestrian: false,
    data_processing: { use_admin_db: false },
  },
  loki: {
    actions: ['locate', 'route', 'sources_to_targets', 'tile'],
    // Otherwise one point on a cut-off street fails a whole matrix.
    use_connectivity: false,
    service_defaults: {
      // Metres. Any wider, and points outside the imported area would snap into it.
      search_cutoff: 1000,
      radius: 0,
      minimum_reachability: 50,
      node_snap_tolerance: 5,
      street_side_tolerance: 5,
      street_side_max_distance: 1000,
      heading_tolerance: 60,
      mvt_min_zoom_road_class: [11, 11, 11, 11, 11, 12, 13, 15],
      mvt_cache_min_zoom: 11,
    },
  },
  thor: { source_to_target_algorithm: algorithm },
  meili: UNUSED_MAP_MATCHING,
  service_limits: {
    ...UNUSED_LIMITS,
    // The limit also ends the search for a point that cannot be reached.
    auto: limitsWithin(algorithm === 'costmatrix' ? 2 * MAX_STREET_LEG_KM : 100),
    max_reachability: 100,
    max_radius: 200,
  },
});
