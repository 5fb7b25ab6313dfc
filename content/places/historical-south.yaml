- id: crocodile-river-railway-bridge
  name: Crocodile River Railway Bridge
  type: historical
  label: Railway bridge
  lat: -25.36150
  lon: 31.89250
  accessNote: >-
    Seen from the causeway at Crocodile Bridge Gate. Its position on this map is approximate.
  history:
    text: >-
      Dating from 1893, this is the oldest surviving structure of the Selati railway, which was
      begun to serve the goldfields of the Murchison Range. The great flood of 7 February 2000
      carried away one pillar and two steel spans.
    source: https://www.everand.com/article/711552917/Knp-History-History-Of-The-Selati-Railway-Line

- id: old-transport-road
  name: Old Transport Road
  type: historical
  label: Historical site
  lat: -25.33240
  lon: 31.58596
  otherNames: [Jock Track, Voortrekker Road]
  history:
    text: >-
      In 1849 Carolus Trichardt opened a track from the interior to Delagoa Bay, now Maputo, for the
      Transvaal government. It was later improved to supply the gold diggings around Lydenburg, and
      transport riders made heavy use of it. The H2-2 follows part of its line.
    source: https://www.krugerpark.co.za/Self_Drive_in_the_South_West-travel/explore-kruger-park-pretoriuskop-malelane.html

- id: sardellis-store
  name: Sardelli's Store
  type: historical
  label: Historical site
  lat: -25.25677
  lon: 31.84702
  history:
    text: >-
      Dimitri Sardelli, known as the Greek, kept a corrugated-iron store here at Gomondwane from
      1892 to 1899, and planted the gum trees that mark the site. He had two more, at Sabie Poort
      and near the Crocodile River. In the Anglo-Boer War he joined Steinaecker's Horse, which made
      this store an outpost.
    source: https://www.archaetnos.co.za/01912v/2019/

- id: thomas-hart-grave
  name: Thomas Hart's Grave
  type: historical
  label: Grave
  lat: -25.24574
  lon: 31.44442
  otherNames: [Josekhulu Drift]
  accessNote: Near the Josekhulu crossing on the H2-2. Its position on this map is approximate.
  nameMeaning:
    text: >-
      The stream here is the Josekhulu, “Big Joe”, after a headman who kept the trader João
      Albasini's cattle.
    language: Zulu and Portuguese
    source: https://www.everand.com/article/689366784/Knp-History-History-Of-Gates
  history:
    text: >-
      In the 1870s Thomas Hart kept a lonely store here for the porters who walked between the coast
      and Pretoriuskop. A tame cheetah, a honey badger and jackals were among his companions. He was
      murdered in 1876, and Swazi warriors buried him beside the road.
    source: http://pathfinda.com/en/routes/national-parks/kruger-national-park-top-10-drives/drive-6

- id: ship-mountain
  name: Ship Mountain
  type: historical
  label: Historical site
  lat: -25.21180
  lon: 31.37359
  otherNames: [Skipberg]
  accessNote: Seen from the H2-2. Its position on this map is approximate.
  nameMeaning:
    text: The hill is shaped like a capsized ship.
    language: English
    source: https://dewetswild.com/2013/05/19/pretoriuskop-rest-camp-kruger-national-park/
  history:
    text: >-
      This hill stands beside the old trade route to Delagoa Bay. In 1860 one of João Albasini's
      caravans, with more than 200 porters, needed 24 days to walk between the coast and
      Pretoriuskop. Rumour has it that a hoard of gold coins lies buried at the foot of the hill.
    source: https://www.krugerpark.co.za/Self_Drive_in_the_South_West-travel/explore-kruger-park-pretoriuskop-malelane.html

- id: wolhuter-hut
  name: Wolhuter Hut
  type: historical
  label: Historical site
  lat: -25.16980
  lon: 31.26800
  accessNote: Inside Pretoriuskop. Its position on this map is approximate.
  nameMeaning:
    text: After Harry Wolhuter, one of the park's first rangers.
    language: English
    source: https://www.krugerpark.co.za/kruger-park-history-harry-wolhuter.html
  history:
    text: >-
      This is some of the park's earliest visitor accommodation. The camp grew out of the ranger's
      garden, which is why flamboyants and bougainvilleas were allowed to stay here despite the rule
      of indigenous plants only.
    source: https://www.krugerpark.co.za/kruger-park-history-harry-wolhuter.html

- id: willem-pretorius-grave
  name: Willem Pretorius's Grave
  type: historical
  label: Grave
  lat: -25.15223
  lon: 31.30015
  accessNote: >-
    Beside the H1-1 near Pretoriuskop: watch for the marker. Its position on this map is
    approximate.
  history:
    text: >-
      The story goes that Willem Pretorius caught malaria on an expedition to find a trade route to
      Delagoa Bay and was sent home with two companions. He died on the way, under a marula, and
      they fetched help from João Albasini's homestead to bury him. One researcher doubts that the
      marked grave is really his.
    source: https://4x4afrika.com/2023/03/23/the-story-of-pretoriuskop/

- id: stevenson-hamilton-memorial
  name: Stevenson-Hamilton Memorial
  type: historical
  label: Memorial
  lat: -25.10399
  lon: 31.59766
  otherNames: [Shirimantanga]
  nameMeaning:
    text: >-
      The koppie is called Shirimantanga, literally “early gardener”, though it probably recalls an
      early inhabitant of that name.
    language: Tsonga
    source: https://www.krugerpark.co.za/kruger-park-news-know-your-park-whats-in-a-name-25487.html
  history:
    text: >-
      On 10 April 1979 the ashes of Colonel James Stevenson-Hamilton and his wife were scattered on
      this lone koppie by their daughter, Anne Doyle. A plaque on a boulder honours the couple's
      part in building up the park.
    source: https://www.krugerpark.co.za/kruger-park-news-know-your-park-whats-in-a-name-25487.html

- id: albasini-ruins
  name: Albasini Ruins
  type: historical
  label: Ruins
  lat: -25.02124
  lon: 31.24012
  nameMeaning:
    text: After the trader João Albasini. The place was earlier known as Magashula's Kraal.
    language: Portuguese
    source: https://www.krugerpark.co.za/joao-albasini-kruger-national-park.html
  history:
    text: >-
      João Albasini, a Lisbon-born elephant hunter and slave trader, had a trading post here at
      Magashula's Kraal by 1845. He brought goods from the coast through the tsetse belt, and Boer
      settlers came down the escarpment to collect them. After two years he moved on.
    source: https://www.krugerpark.co.za/joao-albasini-kruger-national-park.html

- id: stevenson-hamilton-library
  name: Stevenson-Hamilton Library
  type: historical
  label: Museum
  lat: -24.99400
  lon: 31.59150
  otherNames: [Skukuza Museum]
  accessNote: Inside Skukuza. Its position on this map is approximate.
  history:
    text: >-
      The library opened in 1961. Its museum displays the knife with which ranger Harry Wolhuter
      killed a lion that was dragging him away, and the lion's skin. Outside, small memorial stones
      remember pets that served with the park's staff.
    source: https://pathfinda.com/fr/skukuza/attractions/stevenson-hamilton-knowledge-resource-centre-museum

- id: selati-station
  name: Selati Station
  type: historical
  label: Historical site
  lat: -24.99359
  lon: 31.59563
  otherNames: [Kruger Station]
  accessNote: Inside Skukuza.
  nameMeaning:
    text: >-
      The railway was built to reach the Selati goldfields, which are said to be named after
      Shalati, a woman who was chief of the Tebula people.
    language: Language unconfirmed
    source: http://steam-locomotives-south-africa.blogspot.com/2008/06/skukuza-sar-class-24-no3638-steam.html
  history:
    text: >-
      Up to 250 trains a week once crossed the park, killing so many animals that a new line was
      built around it. In 1978 the railways presented steam locomotive 3638, named Skukuza, to the
      park. It stood on a short length of track until this replica station was built.
    source: https://dewetswild.com/2013/07/06/nostalgic-the-selati-line/

- id: campbell-hut
  name: Campbell Hut
  type: historical
  label: Museum
  lat: -24.99330
  lon: 31.59400
  accessNote: Inside Skukuza. Its position on this map is approximate.
  history:
    text: >-
      Board member W. A. Campbell gave £150 for this thatched hut in the late 1920s, when visitors
      still camped inside a ring of thorn branches. The design had no windows, only a hole in the
      door for checking that nothing was waiting outside. Guests complained, and windows were added
      in 1931.
    source: https://www.krugerpark.co.za/krugerpark-times-2-16-know-your-park-20573.html

- id: selati-bridge
  name: Selati Bridge
  type: historical
  label: Railway bridge
  lat: -24.99099
  lon: 31.59682
  otherNames: [Kruger Shalati]
  accessNote: Best seen from the riverside walk in Skukuza.
  nameMeaning:
    text: >-
      The railway was built to reach the Selati goldfields, which are said to be named after
      Shalati, a woman who was chief of the Tebula people.
    language: Language unconfirmed
    source: http://steam-locomotives-south-africa.blogspot.com/2008/06/skukuza-sar-class-24-no3638-steam.html
  history:
    text: >-
      The Selati railway from Komatipoort opened across this bridge in 1912. From 1923 a nine-day
      rail tour stopped here overnight, and the passengers' delight helped to win support for a
      national park. The last train passed in September 1973.
    source: https://dewetswild.com/2013/07/06/nostalgic-the-selati-line/

- id: paul-kruger-bust
  name: Paul Kruger Bust
  type: historical
  label: Memorial
  lat: -24.98060
  lon: 31.48400
  otherNames: [Kruger Monument]
  accessNote: At Paul Kruger Gate.
  history:
    text: >-
      Coert Steynberg sculpted this huge head of Paul Kruger, president of the Transvaal Republic.
      It is a contested monument, and has outlasted calls for its removal.
    source: https://www.krugernationalparksafaris.com/paul-kruger-gate
