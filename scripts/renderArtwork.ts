import {BRAND_COLORS} from '@miette/domain';
import {mkdir} from 'node:fs/promises';
import path from 'node:path';
import sharp, {type Sharp} from 'sharp';
import {PROJECT_ROOT} from './projectRoot';

const ICON_NAMES = ['explore', 'my-tours', 'blog', 'profile', 'close'];
const ICON_SIZE = 24;
const IN_APP_MARK_SIZE = 88;
const LAUNCH_MARK_SIZE = 160;
const SCALE_BY_SUFFIX = {'': 1, '@2x': 2, '@3x': 3};
const SCALE_BY_DENSITY = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};
const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Miette/Images.xcassets';

function renderSvg(name: string, sizePx: number): Sharp {
    return sharp(path.join(PROJECT_ROOT, 'assets/artwork', `${name}.svg`)).resize(sizePx, sizePx);
}

/** Centres the mark on a square canvas. */
async function renderMark(markSizePx: number, canvasSizePx: number, background = 'transparent'): Promise<Sharp> {
    const mark = await renderSvg('mark', markSizePx).toBuffer();
    const canvas = sharp({create: {width: canvasSizePx, height: canvasSizePx, channels: 4, background}});
    return sharp(
        await canvas
            .composite([{input: mark}])
            .png()
            .toBuffer(),
    );
}

function renderAppIcon(sizePx: number): Promise<Sharp> {
    return renderMark(Math.round(sizePx * 0.8), sizePx, BRAND_COLORS.primary);
}

async function writePng(image: Sharp, relativePath: string): Promise<void> {
    const outputPath = path.join(PROJECT_ROOT, relativePath);
    await mkdir(path.dirname(outputPath), {recursive: true});
    await image.png({compressionLevel: 9}).toFile(outputPath);
}

async function writeNavigationIcons(): Promise<void> {
    for (const name of ICON_NAMES) {
        for (const [suffix, scale] of Object.entries(SCALE_BY_SUFFIX)) {
            await writePng(renderSvg(`icons/${name}`, ICON_SIZE * scale), `assets/icons/${name}${suffix}.png`);
        }
    }
}

async function writeInAppMark(): Promise<void> {
    for (const [suffix, scale] of Object.entries(SCALE_BY_SUFFIX)) {
        await writePng(await renderAppIcon(IN_APP_MARK_SIZE * scale), `assets/icons/mark${suffix}.png`);
    }
}

async function writeIosImages(): Promise<void> {
    // The App Store rejects an icon with an alpha channel.
    const appIcon = await renderAppIcon(1024);
    await writePng(appIcon.removeAlpha(), `${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`);
    for (const [suffix, scale] of Object.entries(SCALE_BY_SUFFIX)) {
        const launchMark = renderSvg('mark', LAUNCH_MARK_SIZE * scale);
        await writePng(launchMark, `${IOS_ASSETS}/LaunchMark.imageset/LaunchMark${suffix}.png`);
    }
}

async function writeAndroidImages(): Promise<void> {
    for (const [density, scale] of Object.entries(SCALE_BY_DENSITY)) {
        const mipmapDirectory = `${ANDROID_RESOURCES}/mipmap-${density}`;
        const drawableDirectory = `${ANDROID_RESOURCES}/drawable-${density}`;
        await writePng(await renderAppIcon(48 * scale), `${mipmapDirectory}/ic_launcher.png`);
        // A launcher may crop an adaptive icon's 108 dp layer to a circle of 66 dp.
        await writePng(await renderMark(60 * scale, 108 * scale), `${mipmapDirectory}/ic_launcher_foreground.png`);
        await writePng(renderSvg('mark', LAUNCH_MARK_SIZE * scale), `${drawableDirectory}/launch_mark.png`);
        const whiteMark = renderSvg('mark', ICON_SIZE * scale).linear(0, 255);
        await writePng(whiteMark, `${drawableDirectory}/ic_notification.png`);
    }
}

void Promise.all([writeNavigationIcons(), writeInAppMark(), writeIosImages(), writeAndroidImages()]);
