#!/bin/sh
# Renders icon.svg into both phone projects. Needs ImageMagick.
# Android's vector drawables hold the same path and are edited by hand.
set -eu
cd "$(dirname "$0")/.."

# The App Store refuses an icon with an alpha channel.
ios=ios/BackupMonitor/Images.xcassets/AppIcon.appiconset/AppIcon.png
convert -density 384 assets/icon.svg -resize 1024x1024 -alpha off -strip "PNG24:$ios"

# Android 7 has no adaptive icons, so these bring their own round shape.
for entry in mdpi:48 hdpi:72 xhdpi:96 xxhdpi:144 xxxhdpi:192; do
  convert "$ios" \
    \( -size 1024x1024 xc:black -fill white -draw 'circle 512,512 512,24' \) \
    -alpha off -compose CopyOpacity -composite -resize "${entry#*:}" -strip \
    "PNG32:android/app/src/main/res/mipmap-${entry%:*}/ic_launcher.png"
done
