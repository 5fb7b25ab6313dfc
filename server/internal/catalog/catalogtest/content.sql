INSERT INTO families VALUES ('Family', '', '');

INSERT INTO species (
  id, common_name, scientific_name, afrikaans_name, category, is_location_sensitive,
  family, size_class, colours, habitats, sort_key, search_keys
)
SELECT *, 'Family', 'm', '[]', '[]', column1, '[]' FROM (VALUES
  ('lion', 'Lion', 'Panthera leo', 'Leeu', 'mammal', 0),
  ('leopard', 'Leopard', 'Panthera pardus', NULL, 'mammal', 0),
  ('white-rhinoceros', 'White Rhinoceros', 'Ceratotherium simum', 'Witrenoster', 'mammal', 1),
  ('black-rhinoceros', 'Black Rhinoceros', 'Diceros bicornis', NULL, 'mammal', 1),
  ('baobab', 'Baobab', 'Adansonia digitata', NULL, 'plant', 0),
  ('marula', 'Marula', 'Sclerocarya birrea', NULL, 'plant', 0)
);

INSERT INTO synonyms VALUES
  ('leopard', 'scientific', 'Felis pardus'),
  ('leopard', 'common', 'Big Cat'),
  ('lion', 'common', 'Big Cat'),
  ('white-rhinoceros', 'common', 'White Rhino');

INSERT INTO photos
SELECT id, id, 'media/' || id || '.jpg', '', 0, 96, 96, 'Test', 'CC0', '' FROM species
WHERE id IN ('baobab', 'lion', 'marula');

INSERT INTO places (id, name, type, lat, lon, facilities, sort_key, search_keys, meaning_key)
SELECT *, '[]', column1, '[]', '' FROM (VALUES
  ('satara', 'Satara', 'camp', -24.3922, 31.78047),
  ('day-visitors', 'Satara Day Visitors’ Area', 'picnic', -24.395, 31.75),
  ('memorial', 'Memorial', 'historical', -24.41, 31.8),
  ('gudzani-dam', 'Gudzani Dam', 'waterhole', -24.39, 31.93)
);

INSERT INTO roads VALUES (
  'S100', NULL, 'gravel', 32,
  '{"type":"MultiLineString","coordinates":[[[31.78,-24.41],[31.95,-24.41]],[[32.0,-24.41],[32.15,-24.41]]]}',
  's100', '[]'
);

-- Hoedspruit (-24.35, 30.95) is inside the bounding box, but over 20 km outside the boundary.
INSERT INTO park VALUES (
  '{"type":"Polygon","coordinates":[[[31.2,-25.5],[32,-25.5],[32,-24],[31.3,-22.3],[30.9,-22.7],[31.4,-24.5],[31.2,-25.5]]]}',
  30.7, -25.7, 32.2, -22.1
);
